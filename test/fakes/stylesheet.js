// Metro turns global.css into styles. Jest has nothing to draw.

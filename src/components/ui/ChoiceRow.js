import Icon from './Icon';
import Row from './Row';

export default function ChoiceRow({ isChosen, ...props }) {
  return (
    <Row role="radio" aria-checked={isChosen} {...props}>
      {isChosen && <Icon name="checkmark" size={22} color="link" />}
    </Row>
  );
}

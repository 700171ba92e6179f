import { create } from 'zustand';

/** The `preview` of the file that was read last, while its screen is open. Each has its own `id`. */
export const usePreviewStore = create(() => ({ preview: null, id: 0 }));

export const showPreview = (preview) =>
  usePreviewStore.setState(({ id }) => ({ preview, id: id + 1 }));

export const dropPreview = () => usePreviewStore.setState({ preview: null });

const FRAME_ID = 'printed-page';

// expo-print's web build ignores the page that it is given, so a frame prints it instead.
export function print(html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position: fixed; visibility: hidden';
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame.contentWindow?.print());
    document.body.append(frame);
  });
}

/**
 * A covered screen keeps its layout on a phone, but React Navigation gives it `display: none` in a browser.
 * FlashList would then measure each row as 0 high and mount all of them.
 */
export function preserveHiddenScreenLayout(): void {
  const style = document.createElement("style");
  style.textContent = '#root div[style*="display: none"] { display: flex !important; visibility: hidden }';
  document.head.append(style);
}

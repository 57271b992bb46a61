import { act, render } from "@testing-library/react-native";

import { AutofillApp } from "../../AutofillApp";

/** Opens Android's autofill picker on the stores of `app`. With `credentials` it is a request to save. */
export async function renderPicker(app, caller, credentials = null) {
  const requestId = app.services.autofill.openPicker({ caller, credentials });
  render(<AutofillApp {...app} requestId={requestId} />);
  await act(async () => {});
  // FlashList sets state in the frame after it mounts.
  await act(() => new Promise(requestAnimationFrame));
  return app;
}

export function isPickerOpen({ autofill }) {
  return autofill.openRequestId.getState() !== null;
}

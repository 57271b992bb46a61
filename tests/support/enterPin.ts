import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "./renderApp";
import { TEST_PIN } from "./testVault";

export async function pressDigits(digits: string) {
  await screen.findByRole("button", { name: "0", disabled: false });
  for (const digit of digits) fireEvent.press(screen.getByRole("button", { name: digit }));
}

/** Enters and submits `pin` on the lock screen or in ConfirmPinSheet. */
export async function enterPin(pin = TEST_PIN) {
  await pressDigits(pin);
  await pressButton(/^(Unlock|Continue)$/);
}

/** Enters `pin` twice in NewPinForm. */
export async function enterNewPin(pin = TEST_PIN) {
  await enterPin(pin);
  await enterPin(pin);
}

export const autofillScreens = <></>;

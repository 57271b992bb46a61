export const premiumScreens = <></>;

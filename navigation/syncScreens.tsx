export const syncScreens = <></>;
export const lockedRecoveryScreens = <></>;

/** `qrQuietZone` is the blank margin of four modules that scanners need. */
export const inviteSizes = { qrCode: 160, qrQuietZone: 22 };

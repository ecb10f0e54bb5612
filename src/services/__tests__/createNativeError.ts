/** A rejection as an Expo module delivers it. */
export function createNativeError(code: string, message = code): Error {
  return Object.assign(new Error(message), { code });
}

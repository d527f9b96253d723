import { createContext, use } from 'react';

/**
 * What the app needs from its platform. An entry point supplies it.
 *
 * @typedef {object} Adapters
 * @property {string} apiUrl
 * @property {string} deviceName Shown in the list of signed-in devices.
 * @property {typeof import('./tokenStore').tokenStore} tokenStore
 * @property {typeof import('./databases').databases} databases
 * @property {typeof import('./DateTimePicker').DateTimePicker} DateTimePicker
 * @property {typeof import('react-native').TextInput} SheetTextInput A field inside a sheet.
 * @property {typeof import('./backButton').backButton} backButton
 * @property {typeof import('./share').share} share
 * @property {typeof import('./files').files} files
 * @property {typeof import('./passkeys').passkeys} passkeys
 * @property {typeof import('./notifications').notifications} notifications
 */

const AdaptersContext = createContext(null);

export function AdaptersProvider({ adapters, children }) {
  return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
}

/** @returns {Adapters} */
export function useAdapters() {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters requires an AdaptersProvider ancestor.');
  return adapters;
}

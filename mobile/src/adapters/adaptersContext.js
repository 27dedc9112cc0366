import {createContext, useContext} from 'react';

/**
 * @typedef {object} KeyValueStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/**
 * @typedef {object} Cipher
 * @property {() => string} generateKey
 * @property {(key: string, text: string) => string} hashText
 * @property {(key: string, text: string, associatedText: string) => string} encryptText
 * @property {(key: string, encryptedText: string, associatedText: string) => string} decryptText
 *   Throws when `encryptedText` fails authentication with `key` and `associatedText`.
 */

/**
 * What an entry point passes to `App`. A picker resolves to null when the user cancels it.
 *
 * @typedef {object} Adapters
 * @property {string} serverUrl
 * @property {string} [basePath] The URL path under which a browser shows the app.
 * @property {boolean} [detachInactiveScreens] Whether a stack detaches its covered screens.
 * @property {KeyValueStorage} secureStorage Holds the session token and encryption keys.
 * @property {KeyValueStorage} preferenceStorage
 * @property {KeyValueStorage & {getAllKeys: () => Promise<string[]>}} offlineStorage Holds the cache and the queue.
 * @property {Cipher} cipher Encrypts the items of `offlineStorage`.
 * @property {{subscribe: (listener: (isConnected: boolean) => void) => () => void}} networkStatus
 * @property {(url: string) => WebSocket} createWebSocket
 * @property {object} deviceSettings
 * @property {() => {timeZone: string, countryCode?: string}} deviceSettings.getRegion
 * @property {() => string} deviceSettings.getDeviceName
 * @property {(appearance: 'system' | 'light' | 'dark') => void} deviceSettings.setAppearance
 *   Sets the color scheme of what the system draws: keyboard, pickers, share sheet and scroll bars.
 * @property {{pickFile: () => Promise<{name: string, byteCount: number, readBytes: () => Promise<Uint8Array>} | null>}} filePicker
 * @property {{pickImage: () => Promise<{base64: string} | null>}} imagePicker
 * @property {object} sharing
 * @property {(file: {fileName: string, mimeType: string, bytes: Uint8Array}) => Promise<void>} sharing.shareFile
 * @property {(content: {title: string, text: string}) => Promise<void>} sharing.shareText
 * @property {() => Promise<void>} [sharing.deleteSharedFiles] Present when shareFile keeps a copy on the device.
 * @property {{writeText: (text: string) => Promise<void>}} clipboard
 * @property {import('react').ComponentType<{url: string, title: string, onClose: () => void}>} InAppBrowser
 *   Shows `url` while it is mounted.
 * @property {object} notifications
 * @property {() => Promise<boolean>} notifications.requestPermission
 * @property {(notification: {id: string, title: string, body: string}) => Promise<void>} notifications.showNotification
 * @property {(listener: (notificationId: string) => void) => () => void} notifications.subscribeToPresses
 * @property {ReturnType<typeof import('./cardReader').createCardReader>} cardReader
 * @property {{setIsEnabled: (isEnabled: boolean) => void}} [exitGuard] Asks before the window closes.
 * @property {import('react').ComponentType<{onSubmit: (credentials: object) => void}>} [SignInAccessory]
 *   Rendered under the sign-in form.
 */

export const AdaptersContext = createContext(null);

/** @returns {Adapters} */
export const useAdapters = () => useContext(AdaptersContext);

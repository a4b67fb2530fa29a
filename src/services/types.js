// The interfaces of everything that needs a phone. An entry point builds one
// Services object and passes it to App.

/**
 * @typedef {object} Config
 * @property {string} apiUrl Absolute, without a trailing slash.
 * @property {boolean} hasMapsKey False when MapView must not be mounted.
 * @property {string} appVersion
 * @property {string} storeUrl The app's page in this platform's store.
 * @property {string} feedbackEmail
 */

/**
 * @typedef {object} Database Supports the SQL of SQLite 3.9.
 * @property {(sql: string, params?: string[]) => Promise<object[]>} query
 * @property {(statements: Array<[string, unknown[]?]>) => Promise<void>} executeBatch
 *   Runs the statements in one transaction.
 *
 * @typedef {object} DatabaseService
 * @property {() => Promise<Database>} openDatabase
 */

/**
 * @typedef {object} KeychainService
 * @property {(name: string) => Promise<string | null>} getSecret
 *   Resolves null when the secret is absent; rejects when the read fails.
 * @property {(name: string, value: string) => Promise<void>} setSecret
 * @property {(name: string) => Promise<void>} deleteSecret
 */

/**
 * 'denied' can be requested again; 'blocked' changes only in system settings.
 * @typedef {'granted' | 'denied' | 'blocked'} PermissionStatus
 * @typedef {PermissionStatus | 'approximate' | 'unavailable'} LocationPermissionStatus
 * @typedef {{lat: number, lng: number}} Coordinate
 *
 * @typedef {object} SpeedSample
 * @property {number} timestampMs Time of the fix, which can precede its delivery.
 * @property {number | null} speedMps Null when unknown.
 * @property {number} accuracyM
 *
 * @typedef {object} LocationService
 * @property {() => Promise<LocationPermissionStatus>} getPermissionStatus
 * @property {() => Promise<LocationPermissionStatus>} requestPermission
 * @property {(onSample: (sample: SpeedSample) => void, onDisabled: () => void) => () => void} watchSpeed
 *   Returns the function that stops the watcher. onDisabled reports that location is switched off.
 * @property {() => Promise<Coordinate>} getCurrentPosition
 */

/**
 * @typedef {{id: string, title: string, body: string, triggerAt: Date}} LocalNotification
 *
 * @typedef {object} NotificationService
 * @property {() => Promise<PermissionStatus>} getPermissionStatus
 * @property {() => Promise<PermissionStatus>} requestPermission
 * @property {(notification: LocalNotification) => Promise<void>} scheduleNotification
 *   Replaces a pending notification with the same id. Rejects when triggerAt is in the past.
 * @property {() => Promise<void>} cancelAllNotifications
 */

/**
 * @typedef {object} HapticsService
 * @property {(cue: 'inhale' | 'exhale' | 'success') => void} playCue
 *
 * @typedef {object} ContactsService
 * @property {() => Promise<{status: 'picked', name: string, phones: Array<{label: string, number: string}>}
 *   | {status: 'cancelled' | 'denied'}>} pickContact
 *
 * @typedef {object} SharingService Cancelling the share sheet resolves.
 * @property {(text: string) => Promise<void>} shareText
 * @property {(file: {name: string, mimeType: string, content: string}) => Promise<void>} shareFile
 *
 * @typedef {object} DocumentsService
 * @property {() => Promise<{sizeBytes: number | null, readText: () => Promise<string>} | null>} pickDocument
 *   Resolves null when cancelled.
 *
 * @typedef {object} LinksService
 * @property {(url: string) => Promise<void>} openUrl Rejects when no app handles url.
 * @property {() => Promise<void>} openSystemSettings
 *
 * @typedef {object} ReviewService
 * @property {() => Promise<void>} requestReview
 *
 * @typedef {object} DisplayService
 * @property {(isEnabled: boolean) => void} setKeepAwake
 * @property {(scheme: 'light' | 'dark' | 'system') => void} setColorScheme
 *   Themes the system's own views: keyboard, dialogs and navigation bar.
 * @property {() => number} useFontScale A hook for the system text size; 1 is the default.
 *
 * @typedef {object} AccessibilityService
 * @property {(message: string) => void} announceMessage
 * @property {(view: object) => void} focusView Moves screen reader focus to a mounted view.
 *
 * @typedef {object} LocaleService
 * @property {() => string} getRegion ISO 3166-1 alpha-2, upper case.
 * @property {() => boolean} uses24HourClock
 * @property {() => string} getTimeZone The IANA name of the phone's current time zone.
 *
 * @typedef {object} NetworkService
 * @property {(request: Request) => Promise<Response>} fetch
 * @property {(url: string) => WebSocket} openWebSocket
 * @property {(onChange: (isOnline: boolean) => void) => () => void} watchConnectivity
 *   Reports the current state first. Returns the function that stops the watcher.
 */

/**
 * @typedef {object} MapViewProps The view fills its parent.
 * @property {'light' | 'dark'} colorScheme
 * @property {Array<{id: string, coordinates: Coordinate[], color: string, width: number, onPress?: () => void}>} lines
 *   Later lines are drawn on top.
 * @property {Array<{id: string, coordinate: Coordinate, element: import('react').ReactElement}>} markers
 *   Each element is centred on its coordinate.
 * @property {Coordinate[]} visibleCoordinates The camera fits these whenever the array changes.
 * @property {{top: number, right: number, bottom: number, left: number}} padding
 *   Edges that other views cover.
 * @property {(coordinate: Coordinate) => void} [onLongPress]
 *
 * @typedef {object} TimePickerProps An inline control: a wheel on iOS, and on
 *   Android the system dialog, which opens on mount and closes on unmount.
 * @property {string} value "HH:mm".
 * @property {boolean} is24Hour
 * @property {'light' | 'dark'} colorScheme
 * @property {string} accessibilityLabel
 * @property {(value: string) => void} onChange
 * @property {() => void} onClose Called when the Android dialog closes.
 */

/**
 * @typedef {object} Services
 * @property {Config} config
 * @property {DatabaseService} database
 * @property {KeychainService} keychain
 * @property {LocationService} location
 * @property {NotificationService} notifications
 * @property {HapticsService} haptics
 * @property {ContactsService} contacts
 * @property {SharingService} sharing
 * @property {DocumentsService} documents
 * @property {LinksService} links
 * @property {ReviewService} review
 * @property {DisplayService} display
 * @property {AccessibilityService} accessibility
 * @property {LocaleService} locale
 * @property {NetworkService} network
 * @property {import('react').ComponentType<MapViewProps>} MapView
 * @property {import('react').ComponentType<TimePickerProps>} TimePicker
 */

export {};

/** The changes that react-native-audio-api needs. docs/phone.md says which were never compiled. */

export const LIBRARY_VERSION = '0.13.6';

export interface LibraryEdit {
  /** Within the library. */
  file: string;
  /** Text that the file holds exactly once. */
  before: string;
  insert: string;
}

const INSTALLER = 'common/cpp/audioapi/AudioAPIModuleInstaller.h';
const EVENTS = 'common/cpp/audioapi/events/AudioEventHandlerRegistry.cpp';
const ANDROID_PLAYER = 'android/src/main/cpp/audioapi/android/core/AudioPlayer.cpp';

const include = (file: string, header: string): LibraryEdit => ({
  file,
  before: 'namespace audioapi {',
  insert: `#include <audioapi/dsp/deck-engine/phone/${header}>`,
});

export const LIBRARY_EDITS: LibraryEdit[] = [
  // The library has no extension point, and both platforms run this installer.
  include(INSTALLER, 'InstallHost.h'),
  {
    file: INSTALLER,
    before: 'auto audioEventHandlerRegistryHostObject =',
    insert: 'deck::installHost(*jsiRuntime, jsCallInvoker, audioEventHandlerRegistry);',
  },

  // When headphones leave, the library plays on through the speaker.
  include(EVENTS, 'OutputHold.h'),
  {
    file: EVENTS,
    before: 'dispatchQueue_.enqueue(',
    insert: 'deck::OutputHold::notice(eventName, payload);',
  },
  include(ANDROID_PLAYER, 'OutputHold.h'),
  {
    file: ANDROID_PLAYER,
    before: 'if (openAudioStream()) {',
    insert: 'deck::OutputHold::announceBrokenStream(*context->getAudioEventHandlerRegistry());',
  },

  // iOS would choose a buffer of about 23 ms, which a scratching hand can feel.
  {
    file: 'ios/audioapi/ios/system/AudioSessionManager.mm',
    before: 'bool success = [self.audioSession setActive:true withOptions:0 error:error];',
    insert: '[self.audioSession setPreferredIOBufferDuration:0.005 error:nil];',
  },

  // Up to Android 12 the notification's buttons send this broadcast, and the library ignores it.
  {
    file: 'android/src/main/java/com/swmansion/audioapi/system/notification/PlaybackNotificationReceiver.kt',
    before: 'ACTION_NOTIFICATION_DISMISSED -> {',
    insert: `PlaybackNotification.MEDIA_BUTTON -> {
        val event =
          when (intent?.getParcelableExtra<android.view.KeyEvent>(Intent.EXTRA_KEY_EVENT)?.keyCode) {
            android.view.KeyEvent.KEYCODE_MEDIA_PLAY -> AudioEvent.PLAYBACK_NOTIFICATION_PLAY
            android.view.KeyEvent.KEYCODE_MEDIA_NEXT -> AudioEvent.PLAYBACK_NOTIFICATION_NEXT_TRACK
            android.view.KeyEvent.KEYCODE_MEDIA_PREVIOUS -> AudioEvent.PLAYBACK_NOTIFICATION_PREVIOUS_TRACK
            else -> AudioEvent.PLAYBACK_NOTIFICATION_PAUSE
          }
        audioAPIModule?.invokeHandlerWithEventNameAndEventBody(event.ordinal, mapOf())
      }`,
  },
];

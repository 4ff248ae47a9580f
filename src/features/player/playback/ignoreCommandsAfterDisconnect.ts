import type { PlaybackController } from "./playbackController";

/**
 * A released `VideoPlayer` throws on every call, and a gesture callback that the UI thread has
 * already scheduled still runs after its component has unmounted.
 */
export function ignoreCommandsAfterDisconnect(controller: PlaybackController): PlaybackController {
  let isDisconnected = false;

  function guardCommand<Args extends unknown[]>(command: (...args: Args) => void): typeof command {
    return (...args) => {
      if (!isDisconnected) command(...args);
    };
  }

  return {
    connect() {
      isDisconnected = false;
      const disconnect = controller.connect();
      return () => {
        isDisconnected = true;
        disconnect();
      };
    },
    getState: controller.getState,
    subscribe: controller.subscribe,
    play: guardCommand(controller.play),
    pause: guardCommand(controller.pause),
    togglePlaying: guardCommand(controller.togglePlaying),
    seekTo: guardCommand(controller.seekTo),
    jumpTo: guardCommand(controller.jumpTo),
    setLoop: guardCommand(controller.setLoop),
    setSpeed: guardCommand(controller.setSpeed),
    setVolume: guardCommand(controller.setVolume),
    scrubTo: guardCommand(controller.scrubTo),
    finishScrubbing: guardCommand(controller.finishScrubbing),
  };
}

let spoiled = false;

/**
 * A long press, swipe or two-finger touch ends with a lift, which a button takes for a tap.
 * The gesture spoils the touch in progress, so that this lift presses nothing.
 */
export const pressGuard = {
  begin() {
    spoiled = false;
  },
  spoil() {
    spoiled = true;
  },
  isTap: () => !spoiled,
  /** Ends the press, and says whether it was a plain tap. */
  finish() {
    const wasTap = !spoiled;
    spoiled = false;
    return wasTap;
  },
};

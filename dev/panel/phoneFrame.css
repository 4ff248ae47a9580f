.phone-column {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 26px;
  padding-top: 12px;
}

.phone-controls {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
}

.phone {
  position: relative;
  display: grid;
  place-content: center;
  border-radius: 50px;
  background: #0b0d14;
  box-shadow:
    0 0 0 10px #0b0d14,
    0 0 0 12px #4b5163,
    0 24px 56px 4px #0f172a47;
  transform-origin: top left;
}

.phone iframe {
  position: absolute;
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: inherit;
}

/* The camera cutout and the home indicator. */
.phone::before,
.phone::after {
  content: "";
  position: absolute;
  z-index: 1;
  border-radius: 16px;
  pointer-events: none;
}

.phone::before {
  inset: 11px calc(50% - 54px) calc(100% - 41px);
  background: #000;
}

.phone[data-landscape="true"]::before {
  inset: calc(50% - 54px) calc(100% - 41px) calc(50% - 54px) 11px;
}

.phone::after {
  inset: calc(100% - 13px) calc(50% - 67px) 8px;
  background: #8b90a0;
}

/* An iframe has no safe area. These rules set the padding of the element through which
   react-native-safe-area-context reads it. */
[data-inside-phone-frame] [style*="safe-area-inset"] {
  padding: 47px 0 34px !important;
}

@media (orientation: landscape) {
  [data-inside-phone-frame] [style*="safe-area-inset"] {
    padding: 0 47px 21px !important;
  }
}

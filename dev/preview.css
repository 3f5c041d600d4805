/* Sizes expo-router's web modals like the sheets of a phone and a tablet. */
:root {
  --expo-router-modal-width: 540px;
  --expo-router-modal-height: min(780px, 88dvh);
  --expo-router-modal-overlay-background: rgb(0 0 0 / 55%);
}

[data-presentation] {
  outline: 1px solid rgb(128 128 128 / 20%) !important;
}

@media (max-width: 767px) {
  [data-vaul-drawer] {
    max-height: calc(100% - max(env(safe-area-inset-top), 32px));
  }
}

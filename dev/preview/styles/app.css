html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

html {
  color-scheme: light dark;
  /* Phones break Korean text between words; browsers default to any syllable. */
  word-break: keep-all;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text input. */
input,
textarea {
  outline: none;
}

/* A page cannot set env(safe-area-inset-*), so this sizes the element that measures them. */
.system-bars body > [style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

.system-bars::before,
.system-bars::after,
.system-bars body::after {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
}

/* Status bar clock */
.system-bars::before {
  content: '9:41';
  top: 15px;
  left: 36px;
  color: CanvasText;
  font: 16px/20px 'Pretendard-SemiBold';
}

/* Status bar signal and battery */
.system-bars body::after {
  content: '';
  top: 19px;
  right: 28px;
  width: 52px;
  height: 12px;
  background: CanvasText;
  mask: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 52 12'%3E%3Cpath d='M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3zM50 4h2v4h-2z'/%3E%3Crect x='26' width='23' height='12' rx='3.5'/%3E%3C/svg%3E");
}

/* Home indicator */
.system-bars::after {
  content: '';
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: CanvasText;
}

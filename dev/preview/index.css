@import './fonts.css';
@import './panel/panel.css';

body {
  margin: 0;
  background:
    radial-gradient(60% 55% at 10% 0%, #cfe6f5, transparent),
    radial-gradient(55% 50% at 90% 0%, #ded9fb, transparent), #f0f2f8;
  color: #14161d;
  font: 13px/18px 'Inter-Regular';
  -webkit-font-smoothing: antialiased;
}

.preview {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
  padding: 0 24px;
}

.phone {
  display: flex;
  flex: 0 0 410px;
  justify-content: center;

  iframe {
    max-height: calc(100dvh - 44px);
    border: 10px solid #14161d;
    border-radius: 52px;
    background: #14161d;
    box-shadow: 0 24px 60px #2a356040;
  }
}

@media (max-width: 860px) {
  .preview {
    padding: 0;
  }

  .phone {
    flex: 1;

    iframe {
      width: min(100vw, 480px) !important;
      height: 100dvh !important;
      max-height: none;
      border: 0;
      border-radius: 0;
    }
  }

  .panel {
    display: none;
  }
}

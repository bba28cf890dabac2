<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Myna 八哥跟读</title>
    <style>
      body {
        box-sizing: border-box;
        display: flex;
        flex-direction: column;
        justify-content: center;
        gap: 16px;
        max-width: 430px;
        min-height: 90vh;
        margin: 0 auto;
        padding: 24px;
        background: #ffffff;
        color: #1a1713;
        font: 16px/24px system-ui, sans-serif;
        text-align: center;
      }
      svg { align-self: center; }
      h1 { margin: 0; font-size: 28px; line-height: 34px; }
      p { margin: 0 0 8px; color: #625c53; }
      button {
        min-height: 56px;
        border: 0;
        border-radius: 28px;
        background: #ffb224;
        color: #2b1b00;
        font: 700 17px/22px system-ui, sans-serif;
      }
      button:active { transform: scale(0.97); }
      button:disabled { opacity: 0.5; }
      @media (prefers-color-scheme: dark) {
        body { background: #15130f; color: #ffffff; }
        p { color: #b0a99e; }
      }
    </style>
    <script src="page.js" defer></script>
  </head>
  <body>
    <svg width="96" height="96" viewBox="0 0 96 96" aria-hidden="true">
      <circle cx="48" cy="48" r="48" fill="#e7e3ff" />
      <g fill="none" stroke="#5149c2" stroke-width="7" stroke-linecap="round" stroke-linejoin="round">
        <circle cx="33" cy="48" r="11" />
        <path d="M44 48h30v11M62 48v8" />
      </g>
    </svg>
    <h1 id="title">Myna 八哥跟读</h1>
    <p id="message" role="status"></p>
    <button id="action" type="button" hidden></button>
  </body>
</html>

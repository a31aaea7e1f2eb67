<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>File Content Search</title>
    <style>
      html {
        color-scheme: light dark;
      }
      body {
        display: flex;
        height: 100vh;
        margin: 0;
        overflow: hidden;
        /* As on Android, only text with the `selectable` prop can be selected. */
        user-select: none;
      }
      #root {
        display: flex;
        flex: 1;
        min-width: 0;
        height: 100%;
      }
      /* The app draws its own focus border, as Android has no focus ring. */
      #root input,
      [aria-modal] input {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
      dialog {
        border: 0;
        border-radius: 20px;
        padding: 24px;
      }
      dialog form {
        display: flex;
        gap: 8px;
      }
      #controls {
        display: none;
      }

      @media (min-width: 800px) {
        body {
          align-items: center;
          justify-content: center;
          background: light-dark(#d9dae0, #0b0c10);
        }
        /* Dialogs are outside the root. So are menus, which use the window's coordinates. */
        #root,
        body > :not(#root) [aria-modal]:not(:has([role='menu'])) {
          flex: none;
          width: 412px;
          max-height: 915px;
          margin: auto;
          border-radius: 28px;
          overflow: hidden;
        }
        #controls {
          position: fixed;
          left: calc(50% + 230px);
          display: grid;
          gap: 12px;
          width: 160px;
          font: 13px system-ui;
        }
        #controls label {
          display: grid;
          gap: 4px;
        }
        #controls output {
          overflow-wrap: anywhere;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="controls" aria-label="Simulated phone"><strong>Simulated phone</strong></aside>
  </body>
</html>

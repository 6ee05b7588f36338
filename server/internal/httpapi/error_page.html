<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{.Title}} · Tiledrop</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: #ffffff;
        --text: #212529;
        --text-secondary: #495057;
        --accent: #037a7c;
        --accent-surface: #ddf6ee;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #212529;
          --text: #f8f9fa;
          --text-secondary: #dee2e6;
          --accent: #20c9a8;
          --accent-surface: #12403a;
        }
      }
      body {
        display: grid;
        grid-template-rows: 1fr auto;
        place-items: center;
        box-sizing: border-box;
        min-height: 100dvh;
        margin: 0;
        padding: 32px 20px;
        background: var(--background);
        color: var(--text);
        font-family: 'Open Sans', system-ui, sans-serif;
        text-align: center;
      }
      main {
        max-width: 22rem;
      }
      svg {
        padding: 20px;
        border-radius: 26px;
        background: var(--accent-surface);
        color: var(--accent);
      }
      h1,
      footer {
        font-family: Montserrat, system-ui, sans-serif;
        font-weight: 600;
      }
      h1 {
        margin: 20px 0 8px;
        font-size: 1.5rem;
      }
      p {
        margin: 0 0 32px;
        color: var(--text-secondary);
        font-size: 0.9375rem;
        line-height: 1.5;
      }
      footer {
        color: var(--accent);
        font-size: 0.75rem;
        letter-spacing: 0.12em;
        text-transform: uppercase;
      }
    </style>
  </head>
  <body>
    <main>
      <svg
        width="48"
        height="48"
        viewBox="0 0 48 48"
        fill="currentColor"
        aria-hidden="true"
      >
        <rect x="2" y="2" width="20" height="20" rx="6" />
        <rect x="2" y="26" width="20" height="20" rx="6" />
        <rect x="26" y="26" width="20" height="20" rx="6" />
        <rect
          x="27"
          y="3"
          width="18"
          height="18"
          rx="5"
          fill="none"
          stroke="currentColor"
          stroke-width="2"
          stroke-linecap="round"
          stroke-dasharray="3 5"
          stroke-dashoffset="-2.5"
          pathLength="64"
        />
      </svg>
      <h1>{{.Title}}</h1>
      <p>{{.Message}}</p>
    </main>
    <footer>Tiledrop</footer>
  </body>
</html>

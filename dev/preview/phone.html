<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Nightround</title>
    <link rel="icon" href="./icon.svg" />
    <link rel="stylesheet" href="./phone/phone.css" />
  </head>
  <body>
    <div id="root"></div>
    <div class="status-bar" aria-hidden="true">
      <span id="status-bar-time"></span>
      <svg width="50" height="14" viewBox="0 0 50 14" fill="currentColor">
        <path
          class="online-icon"
          d="M0 9h3v4H0zM4.6 7h3v6h-3zM9.2 4h3v9h-3zM13.8 1h3v12h-3z"
        />
        <path
          class="offline-icon"
          d="M17 7c0-.7-1-1.2-2-1.2h-3.5L7.5 0H6l2 5.8H4L2.5 4H1.3l1 3-1 3h1.2L4 8.2h4L6 14h1.5l4-5.8H15c1 0 2-.5 2-1.2z"
        />
        <rect
          x="24.5"
          y="1.5"
          width="22"
          height="11"
          rx="3.5"
          fill="none"
          stroke="currentColor"
          opacity=".5"
        />
        <rect x="26.5" y="3.5" width="14" height="7" rx="1.8" />
        <rect x="47.8" y="5" width="1.5" height="4" rx=".7" opacity=".5" />
      </svg>
    </div>
    <div class="home-bar" aria-hidden="true"></div>
    <script type="module" src="./phone/main.tsx"></script>
  </body>
</html>

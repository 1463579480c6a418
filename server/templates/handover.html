<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <meta name="theme-color" content="#12302F">
  <title>{{ heading }} · Pitcart</title>
  <style nonce="{{ nonce }}">
    body {
      display: grid;
      place-items: center;
      min-height: 100dvh;
      margin: 0;
      background: #12302F;
      color: #FFFFFF;
      font: 16px/24px system-ui, sans-serif;
    }
    main { max-width: 360px; padding: 24px; }
    h1 { margin: 40px 0 8px; font-size: 28px; line-height: 34px; }
    p { margin: 0; color: #B5C8C5; }
    a {
      display: block;
      margin: 32px 0 24px;
      padding: 14px;
      border-radius: 14px;
      background: #FFB81F;
      color: #1A1400;
      font-weight: 600;
      text-align: center;
      text-decoration: none;
    }
    a:active { opacity: 0.8; }
    .wordmark { font-size: 36px; font-style: italic; font-weight: 800; letter-spacing: 1px; }
    .wordmark span { color: #FFB81F; }
    .hint { font-size: 14px; line-height: 20px; }
  </style>
</head>
<body>
  <main>
    <div class="wordmark"><span aria-hidden="true">//</span> PITCART</div>
    <h1>{{ heading }}</h1>
    <p>{{ introduction }}</p>
    <a id="deep-link" href="{{ deep_link }}">Open Pitcart</a>
    <p class="hint">{{ hint }}</p>
  </main>
  <script nonce="{{ nonce }}">
    const token = new URLSearchParams(location.hash.slice(1)).get('token') ?? '';
    document.getElementById('deep-link').href += `?token=${encodeURIComponent(token)}`;
  </script>
</body>
</html>

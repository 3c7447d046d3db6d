<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>Sunup development mailbox</title>
    <style>
      body { max-width: 640px; margin: 32px auto; padding: 0 16px; font: 16px/1.4 system-ui, sans-serif; }
      details { margin-top: 12px; border: 1px solid #84948b; border-radius: 16px; overflow: hidden; }
      summary { padding: 12px 16px; cursor: pointer; }
      iframe { display: block; width: 100%; height: 520px; border: 0; }
    </style>
  </head>
  <body>
    <h1>Development mailbox</h1>
    <p>Every email that the server sends arrives here, newest first. <a href="/">Refresh</a></p>
    {% for message in messages %}
    <details {% if loop.first %}open{% endif %}>
      <summary><strong>{{ message.subject }}</strong> to {{ message.to }}</summary>
      <iframe title="{{ message.subject }}" sandbox="allow-popups allow-popups-to-escape-sandbox"
        srcdoc="{{ message.html }}<base target=_blank>"></iframe>
    </details>
    {% else %}
    <p>No mail yet. Ask for a sign-in code in the app, then refresh.</p>
    {% endfor %}
  </body>
</html>

<!doctype html>
<meta charset="utf-8" />
<meta name="color-scheme" content="light dark" />
<title>Sunup</title>
<script src="/sign-in-callback.js"></script>

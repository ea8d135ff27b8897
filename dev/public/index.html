<!doctype html>
<!-- Expo injects the phone entry into this page, so it only redirects to the preview. -->
<meta http-equiv="refresh" content="0; url=/preview.html" />
<title>Itacate</title>

<!doctype html>
<!-- The end-to-end tests open this page to fill the origin's storage before the app starts. -->
<title>Pitcart preview</title>

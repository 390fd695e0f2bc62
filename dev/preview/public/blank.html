<!doctype html>
<!-- End-to-end tests load this page to write localStorage before the app starts. -->
<link rel="icon" href="data:," />
<title>Blank</title>

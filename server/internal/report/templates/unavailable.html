<!doctype html>
<html lang="ko">
<head>
  {{template "head"}}
  <title>재다 · Jaeda</title>
</head>
<body>
<main class="unavailable">
  {{template "logo"}}
  <section>
    <h1>열 수 없는 링크예요</h1>
    <p>기간이 지났거나 공유가 중지됐을 수 있어요. 보낸 분에게 새 링크를 요청해 주세요.</p>
  </section>
  <section lang="en">
    <h2>This link isn’t available</h2>
    <p>It may have expired or been turned off. Ask the person who sent it for a new one.</p>
  </section>
</main>
</body>
</html>

<!doctype html>
{{- $text := .Text}}
<html lang="{{.Language}}">
<head>
  {{template "head"}}
  <title>{{$text.Title}} · {{$text.Brand}}</title>
</head>
<body>
<header>
  <div class="masthead">
    <span class="brand">{{template "logo"}}{{$text.Brand}}</span>
    <a href="?language={{$text.OtherLanguage}}" lang="{{$text.OtherLanguage}}">{{$text.OtherLanguageName}}</a>
  </div>
  <h1>{{$text.Title}}</h1>
  <dl>
    <dt>{{$text.Member}}</dt>
    <dd>{{printf $text.MemberFormat .Sex .Age .HeightCm}}</dd>
    <dt>{{$text.Period}}</dt>
    <dd>{{printf $text.PeriodFormat .MonthCount}} <span class="dates">{{.From}} – {{.To}}</span></dd>
  </dl>
</header>

<main>
  <section id="latest">
    <h2>{{$text.LatestTitle}}</h2>
    {{if .Latest}}
    <table class="card values">
      <thead>
        <tr>
          <th>{{$text.Item}}</th><th>{{$text.Value}}</th><th>{{$text.Band}}</th>
          <th>{{$text.NormalRange}}</th><th>{{$text.MeasuredAt}}</th><th>{{$text.Source}}</th>
        </tr>
      </thead>
      <tbody>
        {{range .Latest}}
        <tr>
          <th scope="row">{{.Reading.Name}}</th>
          <td class="value">{{template "value" .Reading}}</td>
          <td class="band">{{template "band" .Reading}}</td>
          <td class="range">{{with .NormalRange}}<span class="cell-label">{{$text.NormalRange}}</span> {{.}}{{end}}</td>
          <td class="when">{{.MeasuredAt}}</td>
          <td class="source">{{.Source}}</td>
        </tr>
        {{end}}
      </tbody>
    </table>
    {{if not .History}}<p class="note">{{$text.EmptyPeriod}}</p>{{end}}
    {{else}}
    <p class="card empty">{{$text.Empty}}</p>
    {{end}}
  </section>

  {{with .Averages}}
  <section id="averages">
    <h2>{{$text.AveragesTitle}}</h2>
    <table class="card values">
      <thead>
        <tr>
          <th>{{$text.Group}}</th><th>{{$text.Mean}}</th><th>{{$text.Band}}</th>
          <th>{{$text.Spread}}</th><th>{{$text.Count}}</th>
        </tr>
      </thead>
      <tbody>
        {{range .}}
        <tr>
          <th scope="row">{{.Name}}</th>
          <td class="value">{{template "value" .Mean}}</td>
          <td class="band">{{template "band" .Mean}}</td>
          <td class="range"><span class="cell-label">{{$text.Spread}}</span> {{.Spread}}</td>
          <td class="count"><span class="cell-label">{{$text.Count}}</span> {{.ReadingCount}}</td>
        </tr>
        {{end}}
      </tbody>
    </table>
  </section>
  {{end}}

  <section id="disclaimer">
    <h2>{{$text.DisclaimerTitle}}</h2>
    <p>{{$text.Disclaimer}}</p>
    <p>{{$text.RangeNote}}</p>
    <p>{{printf $text.ValidityFormat .TimeZone .ExpiresAt}}</p>
  </section>

  {{if .History}}
  <section id="trends">
    <h2>{{$text.TrendsTitle}}</h2>
    {{with .Trends}}
    <ul class="legend">
      <li class="device">{{$text.DeviceDot}}</li>
      <li class="manual">{{$text.ManualDot}}</li>
      <li class="area">{{$text.NormalRange}}</li>
      <li class="limit">{{$text.NormalLimit}}</li>
    </ul>
    <div class="trends">
      {{range .}}
      <figure class="card">
        <figcaption>
          <h3>{{.Mean.Name}}</h3>
          <span><span class="unit">{{$text.Mean}}</span> {{template "value" .Mean}}</span>
          <small>{{printf $text.CountFormat .ReadingCount}} · {{$text.Spread}} {{.Spread}}</small>
        </figcaption>
        {{template "chart" .Chart}}
      </figure>
      {{end}}
    </div>
    {{else}}
    <p class="card empty">{{$text.TooFewValues}}</p>
    {{end}}
  </section>

  <section id="history">
    <h2>{{$text.HistoryTitle}}</h2>
    {{if gt .SessionCount (len .History)}}
    <p class="note">{{printf $text.HistoryLimitFormat (len .History) .SessionCount}}</p>
    {{end}}
    <ol class="card history">
      {{range .History}}
      <li>
        <p><b>{{.MeasuredAt}}</b> <span class="source">{{.Source}}</span></p>
        <ul>
          {{range .Readings}}
          <li>{{.Name}} {{template "value" .}} {{if ne .Band "normal"}}{{template "band" .}}{{end}}</li>
          {{end}}
        </ul>
      </li>
      {{end}}
    </ol>
  </section>
  {{end}}
</main>
</body>
</html>

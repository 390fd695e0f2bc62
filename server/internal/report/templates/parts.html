{{define "head"}}
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow, noarchive">
<meta name="format-detection" content="telephone=no, date=no, address=no">
<link rel="icon" href="data:,">
<style>{{getStylesheet}}</style>
{{end}}

{{define "logo"}}
<svg class="logo" viewBox="-7 -7 38 38" aria-hidden="true"><path d="m12 14 4-4M3.34 19a10 10 0 1 1 17.32 0"/></svg>
{{end}}

{{define "value"}}<b>{{.Value}}</b> <span class="unit">{{.Unit}}</span>{{end}}

{{define "band"}}{{if .Band}}<span class="pill {{.Band}}">{{.BandName}}</span>{{end}}{{end}}

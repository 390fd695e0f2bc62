{{define "chart"}}
<svg class="chart{{if .IsDense}} dense{{end}}" viewBox="0 0 320 134" aria-hidden="true">
  {{with .NormalArea}}<path class="normal-area" d="{{.}}"/>{{end}}
  {{range .ValueTicks}}
  <g transform="translate(0 {{printf "%.1f" .Position}})">
    <path class="grid" d="M6 0H282"/>
    <text x="290" y="4">{{.Label}}</text>
  </g>
  {{end}}
  {{range .DateTicks}}
  <g transform="translate({{printf "%.1f" .Position}} 112)">
    <path class="tick" d="M0 0v4"/>
    <text y="18" text-anchor="middle">{{.Label}}</text>
  </g>
  {{end}}
  {{with .NormalLimits}}<path class="normal-limit" d="{{.}}"/>{{end}}
  {{range .Series}}
  <g class="series">
    {{if not $.IsDense}}<path class="line" d="{{.Line}}"/>{{end}}
    <path class="dots" d="{{.Dots}}"/>
    {{with .ManualDots}}<path class="manual-dots" d="{{.}}"/>{{end}}
  </g>
  {{end}}
</svg>
{{end}}

// Package telemetry collects the server's Prometheus metrics.
package telemetry

import (
	"database/sql"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// Metrics holds one instance's collectors.
type Metrics struct {
	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
	jobRunCount     *prometheus.CounterVec
	// OpenWebSockets is the number of event connections.
	OpenWebSockets prometheus.Gauge
}

// New returns Metrics that also report the Go runtime, the process and pool.
func New(pool *sql.DB) *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "jaeda"),
	)
	factory := promauto.With(registry)
	return &Metrics{
		registry: registry,
		requestDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "jaeda_http_request_duration_seconds",
			Help: "Duration of HTTP requests by OpenAPI operation and status.",
		}, []string{"operation", "status"}),
		jobRunCount: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "jaeda_job_runs_total",
			Help: "Job runs on this instance by job and result.",
		}, []string{"job", "result"}),
		OpenWebSockets: factory.NewGauge(prometheus.GaugeOpts{
			Name: "jaeda_open_websockets",
			Help: "Open event connections.",
		}),
	}
}

// RecordRequest records one finished HTTP request.
func (m *Metrics) RecordRequest(operationID string, status int, duration time.Duration) {
	m.requestDuration.WithLabelValues(operationID, strconv.Itoa(status)).Observe(duration.Seconds())
}

// RecordJobRun records one finished run of a job.
func (m *Metrics) RecordJobRun(jobName string, err error) {
	result := "success"
	if err != nil {
		result = "failure"
	}
	m.jobRunCount.WithLabelValues(jobName, result).Inc()
}

// NewHandler returns a handler that serves the metrics at /metrics.
func (m *Metrics) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{}))
	return mux
}

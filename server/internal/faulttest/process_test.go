package faulttest

import (
	"bufio"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"os/exec"
	"regexp"
	"slices"
	"strconv"
	"sync"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/apitest"
)

// process is one running `jaeda serve`. The clients of the embedded server reach it.
type process struct {
	*apitest.Server
	address        string
	metricsAddress string

	t             *testing.T
	command       *exec.Cmd
	exited        chan struct{}
	exitError     error
	isKilled      bool
	terminateOnce sync.Once

	mutex      sync.Mutex
	logRecords []logRecord
}

// logRecord holds the fields of a log line that tests read.
type logRecord struct {
	Level, Msg, Variable, Address, Operation, Job string
	PeriodStart                                   string `json:"period_start"`
	Status                                        int

	text string
}

// startProcess returns once the process listens. Unless the test kills it, it must stop cleanly on SIGTERM.
func (d *deployment) startProcess(overrides ...apitest.Environment) *process {
	t := d.t
	t.Helper()
	binaryPath, err := buildBinary()
	require.NoError(t, err)
	p := &process{Server: d.Server, t: t, command: exec.CommandContext(context.Background(), binaryPath, "serve"), exited: make(chan struct{})}
	for name, value := range d.GetEnvironment(overrides...) {
		p.command.Env = append(p.command.Env, name+"="+value)
	}
	stderr, err := p.command.StderrPipe()
	require.NoError(t, err)
	require.NoError(t, p.command.Start())
	go func() {
		defer close(p.exited)
		p.readLog(stderr)
		p.exitError = p.command.Wait()
	}()
	t.Cleanup(p.stop)

	p.address = p.waitForLogRecord(func(record logRecord) bool { return record.Variable == "HTTP_ADDRESS" }).Address
	p.metricsAddress = p.waitForLogRecord(func(record logRecord) bool { return record.Variable == "METRICS_ADDRESS" }).Address
	p.Server = d.WithURL("http://" + p.address)
	return p
}

func (p *process) readLog(stderr io.Reader) {
	for lines := bufio.NewScanner(stderr); lines.Scan(); {
		record := logRecord{text: lines.Text()}
		// Only a crash or a data race prints anything but JSON.
		assert.NoError(p.t, json.Unmarshal(lines.Bytes(), &record), lines.Text())
		if record.Level == "WARN" || record.Level == "ERROR" {
			p.t.Log(lines.Text())
		}
		p.mutex.Lock()
		p.logRecords = append(p.logRecords, record)
		p.mutex.Unlock()
	}
}

func (p *process) listLogRecords(isMatch func(logRecord) bool) []logRecord {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(p.logRecords), func(record logRecord) bool { return !isMatch(record) })
}

func (p *process) waitForLogRecord(isMatch func(logRecord) bool) logRecord {
	p.t.Helper()
	waitUntil(p.t, "the log has a matching record", func() bool { return len(p.listLogRecords(isMatch)) > 0 })
	return p.listLogRecords(isMatch)[0]
}

// kill sends SIGKILL and waits for the process to end.
func (p *process) kill() {
	p.t.Helper()
	p.isKilled = true
	require.NoError(p.t, p.command.Process.Kill())
	<-p.exited
}

// terminate sends SIGTERM, once, and does not wait.
func (p *process) terminate() {
	p.CloseIdleConnections()
	p.terminateOnce.Do(func() { _ = p.command.Process.Signal(syscall.SIGTERM) })
}

// stop terminates the process and expects exit status 0. Afterwards the log is complete.
func (p *process) stop() {
	p.terminate()
	<-p.exited
	if !p.isKilled {
		assert.NoError(p.t, p.exitError)
	}
}

// readMetric returns the value of a Prometheus metric without labels.
func (p *process) readMetric(name string) float64 {
	p.t.Helper()
	request, err := http.NewRequestWithContext(p.t.Context(), http.MethodGet, "http://"+p.metricsAddress+"/metrics", nil)
	require.NoError(p.t, err)
	response, err := http.DefaultClient.Do(request)
	require.NoError(p.t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(p.t, err)

	match := regexp.MustCompile(`(?m)^` + name + ` (.+)$`).FindSubmatch(body)
	require.NotNil(p.t, match, "metric %s is missing", name)
	value, err := strconv.ParseFloat(string(match[1]), 64)
	require.NoError(p.t, err)
	return value
}

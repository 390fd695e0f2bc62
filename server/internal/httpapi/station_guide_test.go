package httpapi_test

import (
	"encoding/json"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// guideExamplePattern matches a shell block and the JSON block of its response.
var guideExamplePattern = regexp.MustCompile("(?s)```sh\n(.*?)```\n\n```json\n(.*?)```")

func TestStationIntegrationGuideExamplesGiveTheirResponses(t *testing.T) {
	server, station, member := startStationTest(t)
	guide, err := os.ReadFile("../../../docs/station-integration.md")
	require.NoError(t, err)
	examples := guideExamplePattern.FindAllStringSubmatch(string(guide), -1)
	require.Len(t, examples, strings.Count(string(guide), "```sh"), "every example shows its response")
	directory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, "result.pdf"), []byte("%PDF-1.7"), 0o600))
	environment := []string{
		"PATH=" + os.Getenv("PATH"), "JAEDA_URL=" + server.URL, "STATION_ID=" + station.ID.String(),
		"STATION_KEY=" + station.Key, "MEMBER_CODE=" + member.IssueMemberCode(),
	}

	for _, example := range examples {
		command := exec.CommandContext(t.Context(), "sh", "-euc", example[1])
		command.Dir, command.Env = directory, environment
		output, err := command.CombinedOutput()
		require.NoError(t, err, "%s", output)

		var expected, actual map[string]any
		require.NoError(t, json.Unmarshal([]byte(example[2]), &expected))
		require.NoError(t, json.Unmarshal(output, &actual))
		if uploadToken, isIssued := actual["uploadToken"].(string); isIssued {
			environment = append(environment, "UPLOAD_TOKEN="+uploadToken)
		}
		assert.Equal(t, maskRandomValues(expected), maskRandomValues(actual), example[1])
	}
	sessions := listSessions(member)
	require.Len(t, sessions, 3)
	assert.Len(t, sessions[0].Files, 1)
}

// maskRandomValues replaces each random value with its length.
func maskRandomValues(response map[string]any) map[string]any {
	for _, field := range []string{"sessionId", "uploadToken"} {
		if value, isPresent := response[field].(string); isPresent {
			response[field] = len(value)
		}
	}
	return response
}

package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/database/databasetest"
)

const stationFileContent = "name,address,lat,lng\nLibrary,Seoul,37.5,127\n"

func runStationImport(t *testing.T, content string, flags ...string) (string, error) {
	t.Helper()
	path := filepath.Join(t.TempDir(), "stations.csv")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	var output strings.Builder
	command := newRootCommand()
	command.SetOut(&output)
	command.SetErr(t.Output())
	command.SetArgs(append([]string{"import-stations", path}, flags...))
	err := command.ExecuteContext(t.Context())
	return output.String(), err
}

func TestImportStationsPrintsWhatEachRunChanges(t *testing.T) {
	t.Setenv("DATABASE_URL", databasetest.Create(t).DatabaseURL)
	runs := []struct {
		flags          []string
		expectedOutput string
	}{
		{[]string{"--dry-run"}, "Stations in the file: 1. Created: 1. Updated: 0. Unchanged: 0.\nDry run: nothing was written.\n"},
		{nil, "Stations in the file: 1. Created: 1. Updated: 0. Unchanged: 0.\n"},
		{nil, "Stations in the file: 1. Created: 0. Updated: 0. Unchanged: 1.\n"},
		{[]string{"--metrics", "weight, stress"}, "Stations in the file: 1. Created: 0. Updated: 1. Unchanged: 0.\n"},
	}
	for _, run := range runs {
		output, err := runStationImport(t, stationFileContent, run.flags...)

		require.NoError(t, err)
		assert.Equal(t, run.expectedOutput, output)
	}
}

func TestImportStationsWritesNothingWhenARowIsInvalid(t *testing.T) {
	t.Setenv("DATABASE_URL", databasetest.Create(t).DatabaseURL)

	_, err := runStationImport(t, stationFileContent+"Gym,Seoul,127,37.5\n")

	require.ErrorContains(t, err, "line 3: latitude 127 and longitude 37.5 are swapped")
	output, err := runStationImport(t, stationFileContent)
	require.NoError(t, err)
	assert.Contains(t, output, "Created: 1.")
}

func TestImportStationsRefusesAnUnknownMetric(t *testing.T) {
	_, err := runStationImport(t, stationFileContent, "--metrics", "pulse")

	assert.ErrorContains(t, err, `--metrics has "pulse"`)
}

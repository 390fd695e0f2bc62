package faulttest

import (
	"context"
	"fmt"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"runtime/debug"
	"slices"
	"sync"
	"testing"
)

const commandDirectory = "../../cmd/jaeda"

var binaryDirectory string

func TestMain(m *testing.M) {
	var err error
	if binaryDirectory, err = os.MkdirTemp("", "jaeda-faulttest-"); err != nil {
		log.Fatal(err)
	}
	defer os.RemoveAll(binaryDirectory)
	m.Run()
}

// buildBinary builds the command once, with the race detector if the tests have it.
var buildBinary = sync.OnceValues(func() (path string, err error) {
	// A test cannot import the command. Reading its directory makes an edit there invalidate the test cache.
	if _, err := os.ReadDir(commandDirectory); err != nil {
		return "", err
	}
	buildInfo, _ := debug.ReadBuildInfo()
	hasRaceDetector := slices.Contains(buildInfo.Settings, debug.BuildSetting{Key: "-race", Value: "true"})

	path = filepath.Join(binaryDirectory, "jaeda")
	command := exec.CommandContext(context.Background(),
		"go", "build", "-buildvcs=false", fmt.Sprintf("-race=%t", hasRaceDetector), "-o", path, commandDirectory)
	if output, err := command.CombinedOutput(); err != nil {
		return "", fmt.Errorf("build %s: %w\n%s", commandDirectory, err, output)
	}
	return path, nil
})

package main

import (
	"fmt"
	"os"
	"slices"
	"strings"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"jaeda/internal/clock"
	"jaeda/internal/metric"
	"jaeda/internal/station"
	"jaeda/internal/station/stationcsv"
)

func newImportStationsCommand() *cobra.Command {
	var encodingName string
	var metricNames []string
	var options station.ImportOptions
	command := &cobra.Command{
		Use:   "import-stations FILE",
		Short: "Create or update stations from a CSV file",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) (err error) {
			if options.Metrics, err = parseMetrics(metricNames); err != nil {
				return err
			}
			rows, err := readStationFile(arguments[0], encodingName)
			if err != nil {
				return err
			}
			return withDatabase(command, func(db *gorm.DB) error {
				result, err := station.NewService(db, clock.System{}).ImportStations(command.Context(), rows, options)
				if err != nil {
					return err
				}
				command.Printf("Stations in the file: %d. Created: %d. Updated: %d. Unchanged: %d.\n",
					len(rows), result.CreatedCount, result.UpdatedCount, result.UnchangedCount)
				if options.IsDryRun {
					command.Println("Dry run: nothing was written.")
				}
				return nil
			})
		},
	}
	command.Flags().StringVar(&encodingName, "encoding", "utf-8", "text encoding of FILE: utf-8 or cp949")
	command.Flags().StringSliceVar(&metricNames, "metrics", nil,
		"comma-separated measurement types of every station (default: all for a new station, unchanged for an existing one)")
	command.Flags().BoolVar(&options.IsDryRun, "dry-run", false, "validate and count, but write nothing")
	return command
}

func parseMetrics(names []string) ([]metric.Type, error) {
	var types []metric.Type
	for _, name := range names {
		measurementType := metric.Type(strings.TrimSpace(name))
		if !measurementType.IsValid() {
			return nil, fmt.Errorf("--metrics has %q; expected any of %s", name, metric.Types)
		}
		if !slices.Contains(types, measurementType) {
			types = append(types, measurementType)
		}
	}
	return types, nil
}

func readStationFile(path, encodingName string) ([]station.ImportRow, error) {
	file, err := os.Open(path) //nolint:gosec // The operator names the file.
	if err != nil {
		return nil, err
	}
	defer file.Close()
	rows, err := stationcsv.ReadRows(file, encodingName)
	if err != nil {
		return nil, fmt.Errorf("%s is not valid, and nothing was written:\n%w", path, err)
	}
	return rows, nil
}

package station_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"jaeda/internal/clock"
	"jaeda/internal/database/databasetest"
	"jaeda/internal/metric"
	"jaeda/internal/station"
)

var libraryRows = []station.ImportRow{
	{Name: "Library", Address: "Seoul", Lat: 37.5, Lng: 127, Hours: "09:00–18:00"},
	{Name: "Library", Address: "Busan", Lat: 35.1, Lng: 129},
}

func importRows(t *testing.T, db *gorm.DB, rows []station.ImportRow, options station.ImportOptions) station.ImportResult {
	t.Helper()
	result, err := station.NewService(db, clock.System{}).ImportStations(t.Context(), rows, options)
	assert.NoError(t, err)
	return result
}

func listStations(t *testing.T, db *gorm.DB) (stations []station.Station) {
	t.Helper()
	require.NoError(t, db.Order("id").Find(&stations).Error)
	return stations
}

func TestImportCreatesActiveStationsWithoutKeys(t *testing.T) {
	db := databasetest.Open(t, clock.System{})

	result := importRows(t, db, libraryRows, station.ImportOptions{})

	assert.Equal(t, station.ImportResult{CreatedCount: 2}, result)
	created := listStations(t, db)[0]
	assert.True(t, created.Active)
	assert.Nil(t, created.KeyHash)
	assert.Len(t, created.Metrics, 11)
}

func TestImportingAgainUpdatesAndKeepsWhatTheFileLacks(t *testing.T) {
	db := databasetest.Open(t, clock.System{})
	importRows(t, db, libraryRows, station.ImportOptions{Metrics: []metric.Type{metric.Stress}})
	require.NoError(t, db.Exec(`UPDATE stations SET active = false, key_hash = 'hash' WHERE address = 'Seoul'`).Error)
	expected := listStations(t, db)
	expected[0].Lat = 37.6

	result := importRows(t, db, []station.ImportRow{{Name: "Library", Address: "Seoul", Lat: 37.6, Lng: 127}, libraryRows[1]}, station.ImportOptions{})

	assert.Equal(t, station.ImportResult{UpdatedCount: 1, UnchangedCount: 1}, result)
	assert.Equal(t, expected, listStations(t, db))
}

func TestImportSetsGivenMetricsOnExistingStations(t *testing.T) {
	db := databasetest.Open(t, clock.System{})
	importRows(t, db, libraryRows, station.ImportOptions{})

	importRows(t, db, libraryRows, station.ImportOptions{Metrics: []metric.Type{metric.Weight}})

	assert.Equal(t, []metric.Type{metric.Weight}, listStations(t, db)[1].Metrics)
}

func TestDryRunCountsAndWritesNothing(t *testing.T) {
	db := databasetest.Open(t, clock.System{})

	result := importRows(t, db, libraryRows, station.ImportOptions{IsDryRun: true})

	assert.Equal(t, station.ImportResult{CreatedCount: 2}, result)
	assert.Empty(t, listStations(t, db))
}

func TestConcurrentImportsDoNotDuplicate(t *testing.T) {
	db := databasetest.Open(t, clock.System{})

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { importRows(t, db, libraryRows, station.ImportOptions{}) })
	}
	group.Wait()

	assert.Len(t, listStations(t, db), 2)
}

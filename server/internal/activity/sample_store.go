package activity

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// sampleChange bounds new or replaced samples of one type.
type sampleChange struct {
	Type SampleType
	Interval
}

// upsertSamplesQuery writes only rows that supersede the stored ones, and returns their bounds for
// each UTC day. The bounds of heart rates are their minutes, as in Sample.getMergeInterval.
const upsertSamplesQuery = `
WITH written AS (
	INSERT INTO device_samples AS stored (user_id, type, origin, start_at, end_at, value, device_id)
	SELECT ?, type::sample_type, origin::sample_origin, start_at, end_at, value, device_id
	FROM unnest(?::text[], ?::text[], ?::timestamptz[], ?::timestamptz[], ?::integer[], ?::uuid[])
		AS batch (type, origin, start_at, end_at, value, device_id)
	ON CONFLICT (user_id, type, start_at, origin) DO UPDATE
	SET end_at = excluded.end_at, value = excluded.value, device_id = excluded.device_id
	WHERE excluded.end_at > stored.end_at OR (excluded.end_at = stored.end_at AND
		CASE stored.type WHEN 'steps' THEN excluded.value > stored.value ELSE excluded.value <> stored.value END)
	RETURNING type, start_at, end_at
)
SELECT type,
	CASE type WHEN 'heartRate' THEN date_trunc('minute', min(start_at)) ELSE min(start_at) END AS start,
	CASE type WHEN 'heartRate' THEN date_trunc('minute', max(start_at)) + interval '1 minute' ELSE max(end_at) END AS "end"
FROM written
GROUP BY type, start_at::date
ORDER BY type, start`

// upsertSamples stores samples, which have distinct identities, and returns what changed.
func upsertSamples(tx *gorm.DB, userID uuid.UUID, samples []Sample) ([]sampleChange, error) {
	count := len(samples)
	types, origins := make([]string, count), make([]string, count)
	starts, ends := make([]time.Time, count), make([]time.Time, count)
	values, deviceIDs := make([]int, count), make([]*[16]byte, count)
	for index, sample := range samples {
		types[index], origins[index] = string(sample.Type), string(sample.Origin)
		starts[index], ends[index] = sample.Start, sample.End
		values[index], deviceIDs[index] = sample.Value, (*[16]byte)(sample.DeviceID)
	}

	var changes []sampleChange
	// GORM expands a slice into one parameter per element, and binds a pointer to it as one array.
	err := tx.Raw(upsertSamplesQuery, userID, &types, &origins, &starts, &ends, &values, &deviceIDs).Scan(&changes).Error
	if err != nil {
		return nil, fmt.Errorf("upsert samples: %w", err)
	}
	return joinNearbyChanges(changes), nil
}

// joinNearbyChanges joins ordered changes of one type that are less than a day apart, so that
// consecutive days are summarized together and the days between distant changes are not read.
func joinNearbyChanges(changes []sampleChange) []sampleChange {
	var joined []sampleChange
	for _, change := range changes {
		if last := len(joined) - 1; last >= 0 && joined[last].Type == change.Type && change.Start.Sub(joined[last].End) < 24*time.Hour {
			joined[last].Interval = joined[last].extendTo(change.Interval)
		} else {
			joined = append(joined, change)
		}
	}
	return joined
}

// loadSamples returns the samples of one type that overlap bounds, ordered by start.
func loadSamples(tx *gorm.DB, userID uuid.UUID, sampleType SampleType, bounds Interval) ([]Sample, error) {
	earliestStart := bounds.Start.Add(-maxSampleDuration)
	if sampleType == TypeHeartRate {
		earliestStart = bounds.Start
	}
	rows, err := tx.Raw(`
		SELECT start_at, end_at, origin = 'band', value FROM device_samples
		WHERE user_id = ? AND type = ? AND start_at >= ? AND start_at < ? AND end_at >= ?
		ORDER BY start_at`,
		userID, sampleType, earliestStart, bounds.End, bounds.Start).Rows()
	if err != nil {
		return nil, fmt.Errorf("load %s samples: %w", sampleType, err)
	}
	defer rows.Close()

	var samples []Sample
	for rows.Next() {
		sample := Sample{Type: sampleType, Origin: OriginHealthStore}
		var isFromBand bool
		if err := rows.Scan(&sample.Start, &sample.End, &isFromBand, &sample.Value); err != nil {
			return nil, fmt.Errorf("scan %s sample: %w", sampleType, err)
		}
		if isFromBand {
			sample.Origin = OriginBand
		}
		samples = append(samples, sample)
	}
	return samples, rows.Err()
}

package httpapi_test

import (
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

func TestBandAndHealthStoreStepsCountOnce(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	uploadSamples(t, member, newHealthStoreSteps("01-13 09:00", "01-13 10:00", 3800), newHealthStoreSteps("01-13 11:00", "01-13 12:00", 1000))
	uploadSamples(t, member, newBandSteps("01-13 09:00", "01-13 10:00", 4000))

	assert.Equal(t, map[string]int{"01-13": 5000}, getStepCounts(member))
}

func TestAnOutOfRangeStepCountIsRejectedAloneAndCompletesNoMission(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	createMission(server.CreateOperator(), "steps", "daily", 7000, 100)

	result := apitest.Decode[httpapi.DeviceSampleResult](postSamples(member,
		newBandSteps("01-13 08:00", "01-13 09:00", 300),
		newBandSteps("01-13 09:00", "01-13 10:00", 536_870_912),
		newBandSteps("01-13 10:00", "01-13 11:00", 200),
	))

	assert.Equal(t, httpapi.DeviceSampleResult{AcceptedCount: 2, Rejected: []httpapi.RejectedSample{
		{Index: 1, Code: "value_out_of_range", Message: "samples[1]: steps value 536870912 is outside 0 to 100000"},
	}}, result)
	assert.Equal(t, []string{"2027-01-13 500/7000 open"}, describeMissions(member))
}

func TestOfTwoStepSamplesWithOneIdentity(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	cases := map[string]struct {
		second   apitest.JSON
		expected int
	}{
		"the later end wins":             {newHealthStoreSteps("01-13 09:00", "01-13 10:00", 400), 400},
		"an earlier end is ignored":      {newHealthStoreSteps("01-13 09:00", "01-13 09:10", 900), 500},
		"more steps win with equal ends": {newHealthStoreSteps("01-13 09:00", "01-13 09:30", 600), 600},
		"an empty history erases none":   {newHealthStoreSteps("01-13 09:00", "01-13 09:30", 0), 500},
	}
	for name, testCase := range cases {
		member := server.CreateMember()
		uploadSamples(t, member, newHealthStoreSteps("01-13 09:00", "01-13 09:30", 500))

		uploadSamples(t, member, testCase.second)

		assert.Equal(t, map[string]int{"01-13": testCase.expected}, getStepCounts(member), name)
	}
}

func TestALaterUploadReplacesAHeartRateOfTheSameIdentity(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	uploadSamples(t, member, newHeartRateSample("band", parseSeoulTime("01-13 09:00"), 90))

	uploadSamples(t, member, newHeartRateSample("band", parseSeoulTime("01-13 09:00"), 60))

	assert.Equal(t, &httpapi.HeartRateSummary{Minimum: 60, Maximum: 60, Average: 60}, getActivityDay(member, "2027-01-13").HeartRate)
}

func TestABandSampleChangesTheOtherDayOfAnAggregateThatItOverlaps(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	uploadSamples(t, member, newHealthStoreSteps("01-11 12:00", "01-12 12:00", 2400))

	uploadSamples(t, member, newBandSteps("01-12 00:00", "01-12 12:00", 2000))

	assert.Equal(t, map[string]int{"01-11": 400, "01-12": 2000}, getStepCounts(member))
}

func TestABatchHoldsAtMost5000Samples(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	samples := make([]apitest.JSON, 5001)
	for index := range samples {
		start := parseSeoulTime("01-09 00:00").Add(time.Duration(index) * time.Minute)
		samples[index] = newSample("steps", "band", start, start.Add(time.Minute), 2)
	}

	postSamples(member, samples...).RequireError(400, "request_invalid")
	uploadSamples(t, member, samples[:5000]...)

	assert.Equal(t, map[string]int{"01-09": 2880, "01-10": 2880, "01-11": 2880, "01-12": 1360}, getStepCounts(member))
}

func TestABatchWithDistantDaysSummarizesEachOfThem(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	oldest := apitest.StartTime.AddDate(0, 0, -400)

	uploadSamples(t, member, newBandSteps("01-13 09:00", "01-13 10:00", 700), newSample("steps", "band", oldest, oldest.Add(time.Hour), 300))

	assert.Equal(t, new(300), getActivityDay(member, "2025-12-09").StepCount)
	assert.Equal(t, map[string]int{"01-13": 700}, getStepCounts(member))
}

func TestASleepSampleWithoutADurationAddsNoSleep(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	uploadSamples(t, member, newBandSleep("01-13 01:00", "01-13 01:00", 1), newBandSleep("01-13 03:00", "01-13 03:00", 1))

	assert.Nil(t, getActivityDay(member, "2027-01-13").SleepMinutes)
}

func TestABatchWithoutValidSamplesStoresNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()

	uploadSamples(t, member)
	result := apitest.Decode[httpapi.DeviceSampleResult](postSamples(member, newBandSleep("01-13 01:00", "01-13 02:00", 7)))

	assert.Equal(t, 0, result.AcceptedCount)
	assert.Equal(t, 0, server.CountRows("device_samples"))
}

func TestConcurrentBatchesOfOneDayAreAllCounted(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	responses := apitest.SendConcurrently(10, func(index int) *apitest.Response {
		start := parseSeoulTime("01-13 00:00").Add(time.Duration(index) * time.Hour)
		return postSamples(member, newSample("steps", "band", start, start.Add(time.Hour), 100))
	})

	assert.Equal(t, map[int]int{200: 10}, apitest.CountStatuses(responses))
	assert.Equal(t, map[string]int{"01-13": 1000}, getStepCounts(member))
}

func TestAnUploadRecomputesTheScore(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	require.Empty(t, apitest.Decode[httpapi.Score](member.Get("/score")).Components)

	uploadSamples(t, member, newBandSteps("01-12 09:00", "01-12 10:00", 8000), newBandSleep("01-13 00:00", "01-13 06:30", 1))

	scores := map[httpapi.ScoreComponentType]int{}
	for _, component := range apitest.Decode[httpapi.Score](member.Get("/score")).Components {
		scores[component.Type] = component.Score
	}
	assert.Equal(t, map[httpapi.ScoreComponentType]int{"steps": 100, "sleep": 60}, scores)
}

func TestUploadOrderAndRepeatsDoNotChangeTheSummaries(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for seed := range uint64(8) {
		random := rand.New(rand.NewPCG(seed, 0))
		samples := generateOverlappingSamples(random)
		singleBatchMember, shuffledMember := server.CreateMember(), server.CreateMember()
		uploadSamples(t, singleBatchMember, samples...)

		repeated := slices.Concat(samples, samples[:len(samples)/2])
		random.Shuffle(len(repeated), func(a, b int) { repeated[a], repeated[b] = repeated[b], repeated[a] })
		for batch := range slices.Chunk(repeated, 1+random.IntN(4)) {
			uploadSamples(t, shuffledMember, batch...)
		}

		for _, date := range []string{"2027-01-06", "2027-01-07", "2027-01-08", "2027-01-09", "2027-01-10", "2027-01-11", "2027-01-12"} {
			require.Equal(t, getActivityDay(singleBatchMember, date), getActivityDay(shuffledMember, date), "seed %d, date %s", seed, date)
		}
	}
}

// generateOverlappingSamples returns samples of all types that overlap in chains across several days.
// Only steps may share an identity with another value, because for other types the later upload wins.
func generateOverlappingSamples(random *rand.Rand) []apitest.JSON {
	var samples []apitest.JSON
	for range 20 {
		origin := []string{"band", "healthStore"}[random.IntN(2)]
		startHour := random.IntN(5 * 24)
		start := parseSeoulTime("01-06 00:00").Add(time.Duration(startHour) * time.Hour)
		end := start.Add(time.Duration(1+random.IntN(48)) * 30 * time.Minute)
		samples = append(samples,
			newSample("steps", origin, start, end, float64(random.IntN(20_000))),
			newSample("sleepStage", origin, start, end, float64(startHour%4)),
			newHeartRateSample(origin, start, float64(50+startHour+len(origin))),
		)
	}
	return samples
}

package httpapi_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

func listOperatorMissions(operator *apitest.Client, query string) httpapi.OperatorMissionList {
	return apitest.Decode[httpapi.OperatorMissionList](operator.Get("/operator/missions?" + query))
}

func TestAMissionCreatedInactiveIsHiddenFromMembers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator := server.CreateOperator()
	body := newMissionBody("steps", "daily", 7000, 100)
	body["active"] = false

	operator.Post("/operator/missions", body).RequireStatus(201)

	assert.False(t, listOperatorMissions(operator, "").Items[0].Active)
	assert.Empty(t, describeMissions(server.CreateMember()))
}

func TestAMissionsKindAndPeriodCannotBeEdited(t *testing.T) {
	t.Parallel()
	operator := apitest.NewServer(t).CreateOperator()
	mission := createMission(operator, "steps", "daily", 7000, 100)

	patchMission(operator, mission, apitest.JSON{"kind": "water"}).RequireError(400, "request_invalid")
	patchMission(operator, mission, apitest.JSON{"period": "weekly"}).RequireError(400, "request_invalid")
}

func TestAWaterTargetIsAtMostTwentyPerDayOfThePeriod(t *testing.T) {
	t.Parallel()
	operator := apitest.NewServer(t).CreateOperator()
	createMission(operator, "water", "daily", 20, 50)
	weekly := createMission(operator, "water", "weekly", 140, 50)

	operator.Post("/operator/missions", newMissionBody("water", "daily", 21, 50)).RequireError(422, "value_out_of_range")
	refusal := patchMission(operator, weekly, apitest.JSON{"target": 141}).RequireError(422, "value_out_of_range")

	assert.Equal(t, "target", refusal.Field)
}

func TestABlankMissionTitleIsRefused(t *testing.T) {
	t.Parallel()
	operator := apitest.NewServer(t).CreateOperator()
	mission := createMission(operator, "steps", "daily", 7000, 100)

	refusal := patchMission(operator, mission, apitest.JSON{"title": apitest.JSON{"ko": "걷기", "en": "  "}}).RequireError(400, "request_invalid")

	assert.Equal(t, "title.en", refusal.Field)
}

func TestEditingAnUnknownMissionIsNotFound(t *testing.T) {
	t.Parallel()
	operator := apitest.NewServer(t).CreateOperator()

	patchMission(operator, httpapi.OperatorMission{ID: uuid.New()}, apitest.JSON{"points": 1}).RequireError(404, "not_found")
}

func TestOperatorMissionsAreSearchedLiterallyAndPaginated(t *testing.T) {
	t.Parallel()
	operator := apitest.NewServer(t).CreateOperator()
	for _, title := range []string{"Walk 100% more", "Drink 100 ml", "Stretch 100%"} {
		body := newMissionBody("custom", "daily", 1, 10)
		body["title"] = apitest.JSON{"ko": "미션", "en": title}
		operator.Post("/operator/missions", body).RequireStatus(201)
	}

	first := listOperatorMissions(operator, "query=100%25&limit=1")
	require.NotNil(t, first.NextCursor)
	second := listOperatorMissions(operator, "query=100%25&limit=1&cursor="+*first.NextCursor)

	assert.Equal(t, []string{"Stretch 100%", "Walk 100% more"}, []string{first.Items[0].Title.En, second.Items[0].Title.En})
	assert.Nil(t, second.NextCursor)
}

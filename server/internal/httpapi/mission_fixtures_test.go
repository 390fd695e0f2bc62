package httpapi_test

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

func newMissionBody(kind, period string, target, points int) apitest.JSON {
	return apitest.JSON{
		"title": apitest.JSON{"ko": "오늘의 미션", "en": "Mission"},
		"kind":  kind, "period": period, "target": target, "points": points, "active": true,
	}
}

func createMission(operator *apitest.Client, kind, period string, target, points int) httpapi.OperatorMission {
	return apitest.Decode[httpapi.OperatorMission](operator.Post("/operator/missions", newMissionBody(kind, period, target, points)))
}

func patchMission(operator *apitest.Client, mission httpapi.OperatorMission, patch apitest.JSON) *apitest.Response {
	return operator.Patch("/operator/missions/"+mission.ID.String(), patch)
}

func getMissionList(member *apitest.Client) httpapi.MissionList {
	return apitest.Decode[httpapi.MissionList](member.Get("/missions"))
}

// describeMissions returns "periodStart progress/target status" for each listed mission.
func describeMissions(member *apitest.Client) []string {
	var descriptions []string
	for _, item := range getMissionList(member).Items {
		descriptions = append(descriptions, fmt.Sprintf("%s %d/%d %s", item.PeriodStart, item.Progress, item.Target, item.Status))
	}
	return descriptions
}

func newTap(tappedAt time.Time) apitest.JSON {
	return apitest.JSON{"id": uuid.New(), "tappedAt": tappedAt}
}

func postWaterTap(member *apitest.Client, tappedAt time.Time) *apitest.Response {
	return member.Post("/water-taps", newTap(tappedAt))
}

func postCheckIn(member *apitest.Client, mission httpapi.OperatorMission, tap apitest.JSON) *apitest.Response {
	return member.Post("/missions/"+mission.ID.String()+"/check-ins", tap)
}

func postClaim(member *apitest.Client, mission httpapi.OperatorMission, periodStart string) *apitest.Response {
	return member.Post("/missions/"+mission.ID.String()+"/claims", apitest.JSON{"periodStart": periodStart})
}

// countErrorCodes returns how many of responses have each error code; "" counts the successes.
func countErrorCodes(responses []*apitest.Response) map[string]int {
	counts := map[string]int{}
	for _, response := range responses {
		counts[response.GetErrorCode()]++
	}
	return counts
}

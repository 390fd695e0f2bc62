package httpapi

import (
	"context"

	"jaeda/internal/station"
)

// CreateMemberCode implements POST /member-codes.
func (h *Handler) CreateMemberCode(ctx context.Context, _ CreateMemberCodeRequestObject) (CreateMemberCodeResponseObject, error) {
	memberCode, err := h.Stations.IssueMemberCode(ctx, getUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return CreateMemberCode201JSONResponse{
		Code:            memberCode.Code,
		ExpiresAt:       memberCode.ExpiresAt,
		ValidForSeconds: int(station.MemberCodeLifetime.Seconds()),
	}, nil
}

// CheckInAtStation implements POST /station/check-in.
func (h *Handler) CheckInAtStation(ctx context.Context, request CheckInAtStationRequestObject) (CheckInAtStationResponseObject, error) {
	if err := checkStationID(ctx, request.Body.StationID); err != nil {
		return nil, err
	}
	checkIn, err := h.Stations.CheckInMember(ctx, request.Body.StationID, request.Body.MemberCode)
	if err != nil {
		return nil, err
	}
	return CheckInAtStation200JSONResponse{
		UploadToken: checkIn.UploadToken,
		ExpiresAt:   checkIn.ExpiresAt,
		Sex:         Sex(checkIn.Sex),
		Age:         checkIn.Age,
		HeightCm:    checkIn.HeightCm,
	}, nil
}

package httpapi

import (
	"context"

	"jaeda/internal/activity"
)

// ListDevices implements GET /devices.
func (h *Handler) ListDevices(ctx context.Context, _ ListDevicesRequestObject) (ListDevicesResponseObject, error) {
	devices, err := h.Activity.ListDevices(ctx, getUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return ListDevices200JSONResponse{Items: mapSlice(devices, toDevice)}, nil
}

// PairDevice implements POST /devices.
func (h *Handler) PairDevice(ctx context.Context, request PairDeviceRequestObject) (PairDeviceResponseObject, error) {
	body := request.Body
	device, err := h.Activity.PairDevice(ctx, getUser(ctx).ID, activity.DeviceKind(body.Kind), body.BleID, body.Name)
	if err != nil {
		return nil, err
	}
	return PairDevice201JSONResponse(toDevice(device)), nil
}

// UpdateDevice implements PATCH /devices/{id}.
func (h *Handler) UpdateDevice(ctx context.Context, request UpdateDeviceRequestObject) (UpdateDeviceResponseObject, error) {
	patch := activity.DevicePatch{Battery: request.Body.Battery, LastSyncAt: request.Body.LastSyncAt}
	device, err := h.Activity.UpdateDevice(ctx, getUser(ctx).ID, request.ID, patch)
	if err != nil {
		return nil, err
	}
	return UpdateDevice200JSONResponse(toDevice(device)), nil
}

// UnpairDevice implements DELETE /devices/{id}.
func (h *Handler) UnpairDevice(ctx context.Context, request UnpairDeviceRequestObject) (UnpairDeviceResponseObject, error) {
	if err := h.Activity.UnpairDevice(ctx, getUser(ctx).ID, request.ID); err != nil {
		return nil, err
	}
	return UnpairDevice204Response{}, nil
}

func toDevice(device activity.Device) Device {
	return Device{
		ID:         device.ID,
		Kind:       DeviceKind(device.Kind),
		BleID:      device.BleID,
		Name:       device.Name,
		Battery:    device.Battery,
		LastSyncAt: device.LastSyncAt,
		PairedAt:   device.PairedAt,
	}
}

// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.

export const limits = {
  "LocalizedText": {
    "ko": {
      "minLength": 1,
      "maxLength": 100
    },
    "en": {
      "minLength": 1,
      "maxLength": 100
    }
  },
  "EmailCodeRequest": {
    "email": {
      "minLength": 3,
      "maxLength": 254
    }
  },
  "EmailCodeVerification": {
    "email": {
      "minLength": 3,
      "maxLength": 254
    },
    "code": {
      "maxLength": 32
    }
  },
  "Profile": {
    "birthDate": {
      "minimumAge": 19,
      "maximumAge": 120
    },
    "heightCm": {
      "minimum": 100,
      "maximum": 230
    },
    "timeZone": {
      "minLength": 1,
      "maxLength": 64
    }
  },
  "MeasurementInput": {
    "unit": {
      "maxLength": 32
    }
  },
  "StationUpload": {
    "memberCode": {
      "maxLength": 64
    },
    "uploadToken": {
      "maxLength": 512
    },
    "items": {
      "minItems": 1,
      "maxItems": 11
    }
  },
  "StationCheckInRequest": {
    "memberCode": {
      "maxLength": 64
    }
  },
  "NewMeasurementSession": {
    "items": {
      "minItems": 1,
      "maxItems": 11
    }
  },
  "NewStation": {
    "name": {
      "minLength": 1,
      "maxLength": 100
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    },
    "address": {
      "minLength": 1,
      "maxLength": 200
    },
    "hours": {
      "maxLength": 100
    },
    "metrics": {
      "minItems": 1,
      "maxItems": 11
    }
  },
  "StationPatch": {
    "name": {
      "minLength": 1,
      "maxLength": 100
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    },
    "address": {
      "minLength": 1,
      "maxLength": 200
    },
    "hours": {
      "maxLength": 100
    },
    "metrics": {
      "minItems": 1,
      "maxItems": 11
    }
  },
  "NewDevice": {
    "bleId": {
      "minLength": 1,
      "maxLength": 100
    },
    "name": {
      "minLength": 1,
      "maxLength": 100
    }
  },
  "DevicePatch": {
    "battery": {
      "minimum": 0,
      "maximum": 100
    }
  },
  "DeviceSampleBatch": {
    "samples": {
      "maxItems": 5000
    }
  },
  "NewMission": {
    "target": {
      "minimum": 1,
      "maximum": 700000
    },
    "points": {
      "minimum": 1,
      "maximum": 100000
    }
  },
  "MissionPatch": {
    "target": {
      "minimum": 1,
      "maximum": 700000
    },
    "points": {
      "minimum": 1,
      "maximum": 100000
    }
  },
  "NewGift": {
    "cost": {
      "minimum": 1,
      "maximum": 10000000
    },
    "stock": {
      "minimum": 0,
      "maximum": 1000000
    }
  },
  "GiftPatch": {
    "cost": {
      "minimum": 1,
      "maximum": 10000000
    },
    "stockDelta": {
      "minimum": -1000000,
      "maximum": 1000000
    }
  },
  "Fulfillment": {
    "fulfillmentNote": {
      "minLength": 1,
      "maxLength": 500
    }
  }
} as const;

package syncstore

import (
	"regexp"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

// RejectionCode is a value of RejectedRecord.code in openapi.yaml.
type RejectionCode string

const (
	accepted       RejectionCode = ""
	invalidRecord  RejectionCode = "invalid_record"
	unknownType    RejectionCode = "unknown_type"
	recordTooLarge RejectionCode = "record_too_large"
	quotaExceeded  RejectionCode = "quota_exceeded"
)

const (
	profileType = "profile"

	maxAccountRecordCount = 100_000
	maxAccountBytes       = 128 << 20
)

var maxRecordBytes = map[Collection]int{Progress: 16 << 10, Routes: 1 << 20}

// schemaNames maps the record types of each collection to their schemas in openapi.yaml.
var schemaNames = map[Collection]map[string]string{
	Progress: {
		profileType:       "ProfileData",
		"step":            "StepData",
		"driveSession":    "DriveSessionData",
		"exerciseSession": "ExerciseSessionData",
	},
	Routes: {"route": "EncryptedData", "mapNote": "EncryptedData"},
}

var (
	// PostgreSQL returns a uuid in this form, so any other would come back as a different id.
	idPattern      = regexp.MustCompile(`^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$`)
	versionPattern = regexp.MustCompile(`^[0-9]{15}-[0-9a-f]{8}$`)
	uuidFormat     = openapi3.WithStringFormatValidator("uuid", openapi3.NewRegexpFormatValidator(idPattern.String()))
)

func (s *Store) validateRecord(collection Collection, record Record) RejectionCode {
	schemaName, isKnownType := schemaNames[collection][record.Type]
	switch {
	case !isKnownType:
		return unknownType
	case !idPattern.MatchString(record.ID):
		return invalidRecord
	// A tombstone is permanent, and the profile has no other id to return under.
	case record.Type == profileType && (record.Deleted || record.ID != uuid.Nil.String()):
		return invalidRecord
	case record.Deleted:
		return accepted
	case !hasVersionPerField(record):
		return invalidRecord
	case s.Schemas[schemaName].Value.VisitJSON(record.Data, openapi3.FailFast(), uuidFormat) != nil:
		return invalidRecord
	}
	return accepted
}

func hasVersionPerField(record Record) bool {
	for field := range record.Data {
		if !versionPattern.MatchString(record.Versions[field]) {
			return false
		}
	}
	return len(record.Versions) == len(record.Data)
}

// hasQuotaFor lets a full account make any change that does not grow it, such as a deletion.
func (a *accountState) hasQuotaFor(addedRecordCount, addedByteCount int) bool {
	return (addedRecordCount <= 0 || a.RecordCount+addedRecordCount <= maxAccountRecordCount) &&
		(addedByteCount <= 0 || a.ByteCount+addedByteCount <= maxAccountBytes)
}

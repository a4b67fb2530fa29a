package syncstore

import (
	"encoding/json"
	"maps"
)

// Record is a SyncRecord of openapi.yaml.
type Record struct {
	Data    map[string]any
	Deleted bool
	ID      string
	Type    string
	// Versions holds one version per field of Data. Versions compare as strings.
	Versions map[string]string
}

// EncodedRecord is a Record whose fields are still the stored JSON. Pulls and exports pass them on
// without decoding, which would take most of their time.
type EncodedRecord struct {
	Type     string          `json:"type"`
	ID       string          `json:"id"`
	Deleted  bool            `json:"deleted"`
	Data     json.RawMessage `json:"data"`
	Versions json.RawMessage `json:"versions"`
}

// mergeRecords lets a tombstone win, and otherwise each field's higher version. stored is the zero
// Record when there is none. testdata/merge-vectors.json holds the app's merge to the same results.
func mergeRecords(stored, incoming Record) Record {
	merged := Record{
		Type:     incoming.Type,
		ID:       incoming.ID,
		Deleted:  stored.Deleted || incoming.Deleted,
		Data:     map[string]any{},
		Versions: map[string]string{},
	}
	if merged.Deleted {
		return merged
	}
	maps.Copy(merged.Data, stored.Data)
	maps.Copy(merged.Versions, stored.Versions)
	for field, version := range incoming.Versions {
		if version > merged.Versions[field] {
			merged.Data[field] = incoming.Data[field]
			merged.Versions[field] = version
		}
	}
	return merged
}

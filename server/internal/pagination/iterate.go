package pagination

import "iter"

const iterationLimit = 500

// IterateRows yields the rows of every page in turn, and ends after the first error. It holds one
// page in memory, and no database connection while the caller handles a row.
func IterateRows[T any](fetchPage func(Request) (Page[T], error)) iter.Seq2[T, error] {
	return func(yield func(T, error) bool) {
		var zero T
		request := Request{Limit: iterationLimit}
		for {
			page, err := fetchPage(request)
			if err != nil {
				yield(zero, err)
				return
			}
			for _, row := range page.Items {
				if !yield(row, nil) {
					return
				}
			}
			if page.NextCursor == nil {
				return
			}
			if request, err = ParseRequest(page.NextCursor, &request.Limit); err != nil {
				yield(zero, err)
				return
			}
		}
	}
}

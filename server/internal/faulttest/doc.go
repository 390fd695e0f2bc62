// Package faulttest runs the jaeda binary under faults. Each test has its own database, SMTP
// server and TCP proxies. The package has only tests.
//
// A test with two processes may hold 14 database connections, so the only parallel tests are those
// that wait for one of the server's fixed timeouts.
package faulttest

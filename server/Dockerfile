# Build from the repository root with: docker build -t jaeda server
# The image cannot switch toolchains, so its tag must not be older than the go line of go.mod.
FROM golang:1.26.8 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -ldflags=-s -o /output/jaeda ./cmd/jaeda \
    && mkdir /output/uploads

# This image has the CA certificates that SMTP and PostgreSQL need for TLS.
FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /output/jaeda /usr/local/bin/jaeda
COPY --from=build --chown=nonroot:nonroot /output/uploads /var/lib/jaeda/uploads
ENV HTTP_ADDRESS=:8080 UPLOAD_DIRECTORY=/var/lib/jaeda/uploads
VOLUME /var/lib/jaeda/uploads
EXPOSE 8080
ENTRYPOINT ["/usr/local/bin/jaeda"]
CMD ["serve"]

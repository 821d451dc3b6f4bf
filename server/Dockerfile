FROM golang:1.26 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -ldflags='-s -w' -o /yamabiko ./cmd/yamabiko

FROM gcr.io/distroless/static-debian13:nonroot
COPY --from=build /yamabiko /yamabiko
# Publish 8080 only. Port 9090 has the metrics and profiles, without authentication.
ENV METRICS_ADDRESS=:9090
EXPOSE 8080 9090
ENTRYPOINT ["/yamabiko"]
CMD ["serve"]

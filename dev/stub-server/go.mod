module tiledrop/stub-server

go 1.26.0

#!/usr/bin/env node
import '../server/dist/main.js'

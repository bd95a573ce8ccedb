#!/bin/sh
# Draws the app's icon and the mark of its splash screen. Needs ImageMagick.
set -eu
cd "$(dirname "$0")"

mainsail="M 0,-300 C 130,-190 215,-40 235,130 L 0,130 Z"
jib="M -40,-215 C -95,-90 -165,25 -245,130 L -40,130 Z"
hull="M -280,172 L 290,172 C 262,232 222,268 170,280 L -180,280 C -228,262 -260,226 -280,172 Z"

draw() {
  convert -size 1024x1024 "xc:$2" -fill white \
    -draw "translate 512,512 scale $3,$3 path '$mainsail $jib $hull'" -depth 8 -strip "$1"
}

draw PNG24:icon.png "#0F4C75" 1.1
# Android crops an icon to the middle two thirds.
draw PNG32:mark.png none 0.8

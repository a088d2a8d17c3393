#pragma once

namespace deck {

constexpr double kFastestSpeed = 16;

// How the record turns during one chunk. Speeds are multiples of normal, and change evenly.
struct Move {
  double speedFrom;
  double speedTo;
  // A correction made while the record stands still, and so unheard.
  double skipMs = 0;
};

}  // namespace deck

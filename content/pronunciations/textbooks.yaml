lun: l uw1 ax0 n
miaow: m iy0 aw1
tang: t aa1 ng

mencius: m eh1 n sh iy0 ax0 s
hailibu: hh ay1 l iy0 b uw1
jingwei: jh ih1 ng w ey1
